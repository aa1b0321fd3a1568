import type { Scene } from './scene';

export const autoFillScenes: Record<string, Scene> = {};
