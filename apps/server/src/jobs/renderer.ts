import type { ReportContent } from '@termite/domain';

export interface RenderOrder {
  inspectionId: string;
  content: ReportContent;
  /** By picture id. */
  picturePaths: Record<string, string>;
  outputPath: string;
}

export type RenderResult =
  | { ok: true; bytes: number }
  /** `passing` blames the machine, such as a full disk, and not the inspection. */
  | { ok: false; passing: boolean; code: string; stack?: string };

export interface Renderer {
  /** Says that an order is likely soon. */
  warmUp(): void;
  /** `prepare` is called when the order's turn comes, so that waiting orders hold no content. */
  render(prepare: () => Promise<RenderOrder>): Promise<RenderResult>;
  stop(): Promise<void>;
}
