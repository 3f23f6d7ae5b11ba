import { fireEvent, screen } from "@testing-library/react-native";
import { renderApp, stack } from "../../../dev/testing/render-app";
import { pressButton } from "../../../dev/testing/user-actions";

async function testAllIndexers() {
	await renderApp("/indexers", { fakes: ["prowlarr"] });
	await pressButton("Test all");
}

test("does not report an indexer as failed when Prowlarr cannot run its test", async () => {
	stack.setFault("prowlarr", { type: "status", status: 500, match: "Open Reel" });
	await testAllIndexers();
	expect(await screen.findByText("3 passed, 1 failed, 1 not tested")).toBeOnTheScreen();
});

test("keeps the outcome of Test all while one indexer is tested again", async () => {
	await testAllIndexers();
	await screen.findByText("4 passed, 1 failed");
	stack.setFault("prowlarr", { type: "hang", match: "POST" });
	await pressButton("Test Driftwood");
	await screen.findByText("Testing…");
	expect(screen.getByText("4 passed, 1 failed")).toBeOnTheScreen();
});

test("shows that an indexer is disabled after its test has passed", async () => {
	await renderApp("/indexers", { fakes: ["prowlarr"] });
	await pressButton("Test Open Reel");
	await screen.findByText("Test passed");
	fireEvent(screen.getByLabelText("Open Reel enabled"), "valueChange", false);
	expect(await screen.findByText("Its last test passed.")).toBeOnTheScreen();
	expect(screen.queryByText("Test passed")).toBeNull();
});
