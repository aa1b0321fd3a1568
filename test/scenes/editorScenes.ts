import type { Scene } from './scene';

export const editorScenes: Record<string, Scene> = {};
