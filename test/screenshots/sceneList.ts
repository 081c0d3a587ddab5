import {readdirSync} from 'node:fs';
import path from 'node:path';

const sceneDirectory = path.join(__dirname, 'scenes');

/**
 * Every screen and state. A scene has a `name`, an `arrange(session)` function that reaches the
 * state from a fresh install, and optionally:
 * - `isMain`, to be captured at every viewport;
 * - `height`, a viewport height that shows a long screen whole;
 * - `query`, for the preview's URL.
 */
export const SCENES = readdirSync(sceneDirectory).flatMap(
  fileName => require(path.join(sceneDirectory, fileName)).scenes,
);
