import type { PreviewApp } from '../browser/previewApp';

export interface SceneContext {
  app: PreviewApp;
  /** Captures or checks the current state as `name`. With areaSelector, only its first match is checked. */
  visitState: (name: string, areaSelector?: string) => Promise<void>;
  /** Reports an exported PNG. Only the screenshot run calls getBytes. */
  visitExport: (name: string, getBytes: () => Promise<Buffer>) => Promise<void>;
}

/** Visits states of the app. It finds controls through app.t, so it runs in any language. */
export type Scene = (context: SceneContext) => Promise<void>;
