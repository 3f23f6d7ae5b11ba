import { Hono } from "hono";
import type { FakeContext, FakeService } from "../fake-service";

export function createFakeNzbget(_context: FakeContext): FakeService {
	return { app: new Hono() };
}
