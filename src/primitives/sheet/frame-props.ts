import type { ReactNode } from "react";

export type FrameProps = { isClosing: boolean; onClosed(): void; children: ReactNode };
