import type { Scene } from './scene';

export const badgeScenes: Record<string, Scene> = {};
