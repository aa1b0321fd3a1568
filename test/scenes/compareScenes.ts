import type { Scene } from './scene';

export const compareScenes: Record<string, Scene> = {};
