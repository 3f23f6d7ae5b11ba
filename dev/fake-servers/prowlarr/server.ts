import { Hono } from "hono";
import type { FakeContext, FakeService } from "../fake-service";

export function createFakeProwlarr(_context: FakeContext): FakeService {
	return { app: new Hono() };
}
