// Speaks the protocol of the desktop's recognition process. The model directory selects the failure.
const modelDirectory = process.argv[2];

if (modelDirectory === "missing-libraries") process.exit(1);

process.on("message", ({ type, captureId }) => {
	if (type === "stopCapture") return;
	if (modelDirectory === "invalid-model") process.exit(255);
	process.send({ type: "modelLoaded" }, () => {
		if (type === "loadModel") return;
		if (modelDirectory === "crashing-model") process.exit(1);
		process.send({
			type: "captureEvent",
			captureId,
			event: { type: "result", text: String(process.pid), isFinal: true },
		});
	});
});
process.send({ type: "librariesLoaded" });
