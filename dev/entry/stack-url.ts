import Constants from "expo-constants";
import { PROXY_PORT } from "../ports";

/** A phone reaches the proxy on the computer from which it loaded the bundle. */
export function getStackUrl(): string {
	const [host] = (Constants.expoConfig?.hostUri ?? "localhost").split(":");
	return `http://${host}:${PROXY_PORT}`;
}
