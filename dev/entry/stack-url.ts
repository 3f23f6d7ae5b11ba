import Constants from "expo-constants";

/** A phone reaches the proxy on the computer from which it loaded the bundle. dev/start.ts sets the port. */
export function getStackUrl(): string {
	const [host] = (Constants.expoConfig?.hostUri ?? "localhost").split(":");
	return `http://${host}:${process.env.EXPO_PUBLIC_PROXY_PORT}`;
}
