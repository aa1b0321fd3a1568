import type { Scene } from './scene';

export const proScenes: Record<string, Scene> = {};
