import { createRecognitionService } from "./recognition-service";

const recognition = createRecognitionService(
	require.resolve("../../../../../../test/fakes/fake-recognition-process.js"),
);

/** The fake's first result is its process id. */
function captureFirstEvent(modelDirectory) {
	return new Promise((resolve) => {
		const stopRecognition = recognition.startRecognition(modelDirectory, (event) => {
			stopRecognition();
			resolve(event);
		});
	});
}

afterEach(recognition.unloadModel);

it("accepts a model that loads", async () => {
	expect(await recognition.checkModel("model")).toBeUndefined();
});

it("rejects a model that ends the process while it loads", async () => {
	expect(await recognition.checkModel("invalid-model")).toBe("language_missing");
});

it.each([
	["missing-libraries", "recognition_unsupported"],
	["invalid-model", "language_missing"],
	["crashing-model", "recognition_failed"],
])("reports the exit for %s as %s", async (modelDirectory, expectedReason) => {
	expect(await captureFirstEvent(modelDirectory)).toEqual({ type: "failed", reason: expectedReason });
});

it("starts a new process after a crash", async () => {
	await captureFirstEvent("crashing-model");

	expect(await recognition.checkModel("crashing-model")).toBeUndefined();
});

it("keeps one process for consecutive captures", async () => {
	expect(await captureFirstEvent("model")).toEqual(await captureFirstEvent("model"));
});

it("starts a new process for another model directory", async () => {
	expect(await captureFirstEvent("model")).not.toEqual(await captureFirstEvent("other-model"));
});

it("delivers no event to a stopped capture", async () => {
	const listener = jest.fn();
	const stopRecognition = recognition.startRecognition("model", listener);

	stopRecognition();
	await captureFirstEvent("model");

	expect(listener).not.toHaveBeenCalled();
});
