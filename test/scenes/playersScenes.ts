import type { Scene } from './scene';

export const playersScenes: Record<string, Scene> = {};
