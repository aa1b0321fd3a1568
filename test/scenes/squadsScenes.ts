import type { Scene } from './scene';

export const squadsScenes: Record<string, Scene> = {};
