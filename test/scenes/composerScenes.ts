import type { Scene } from './scene';

export const composerScenes: Record<string, Scene> = {};
