import { WithSkiaWeb } from "@shopify/react-native-skia/lib/module/web";
import { Skeleton } from "~/primitives/skeleton";
import type { BarCanvasProps } from "./bar-canvas";

const SKIA_OPTIONS = {
	locateFile: (): string => require("canvaskit-wasm/bin/full/canvaskit.wasm"),
};

async function importCanvas() {
	return { default: (await import("./bar-canvas")).BarCanvas };
}

/** In a browser Skia can be imported only after CanvasKit has loaded. */
export function Bars(props: BarCanvasProps) {
	return (
		<WithSkiaWeb
			getComponent={importCanvas}
			componentProps={props}
			opts={SKIA_OPTIONS}
			fallback={<Skeleton height={props.height} />}
		/>
	);
}
