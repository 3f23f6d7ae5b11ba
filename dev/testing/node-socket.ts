import { WebSocket as NodeWebSocket } from "ws";
import { createSocketOpener } from "~/platform/socket";
import type { OpenSocket } from "~/platform/socket/types";

/** The `ws` package takes headers as React Native's WebSocket does. */
export const openNodeSocket: OpenSocket = createSocketOpener(
	NodeWebSocket as unknown as typeof WebSocket,
);
