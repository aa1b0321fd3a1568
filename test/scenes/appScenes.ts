import type { Scene } from './scene';

export const appScenes: Record<string, Scene> = {};
