import type { Scene } from './scene';

export const quotaScenes: Record<string, Scene> = {};
