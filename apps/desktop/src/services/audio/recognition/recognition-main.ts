// The entry of the recognition process. Its only parameter is the model directory.
import { serveRecognition } from "./serve-recognition";
import { loadSherpaModel } from "./sherpa-model";

serveRecognition(loadSherpaModel);
