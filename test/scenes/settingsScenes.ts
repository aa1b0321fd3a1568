import type { Scene } from './scene';

export const settingsScenes: Record<string, Scene> = {};
