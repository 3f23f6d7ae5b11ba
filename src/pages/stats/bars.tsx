export { BarCanvas as Bars } from "./bar-canvas";
