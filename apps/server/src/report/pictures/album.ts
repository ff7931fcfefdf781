import { inTurns } from './inTurns';
import { asStored, encode, longEdge, type Finish, type Rendition } from './rendition';
import type { Source } from './source';

/** One step down in size, and about what share of its bytes a picture loses by it. */
const STEP = { scale: 0.85, saving: 0.22 };

/** The latest rendition of each picture in a set, with their real bytes. */
export class Album {
  readonly renditions = new Map<Source, Rendition>();
  private readonly finish: Finish;

  constructor(finish: Finish) {
    this.finish = finish;
  }

  bytes(sources: Iterable<Source> = this.renditions.keys()): number {
    return Array.from(sources).reduce(
      (sum, source) => sum + (this.renditions.get(source)?.jpeg.length ?? 0),
      0,
    );
  }

  keepAsStored(sources: readonly Source[]): void {
    for (const source of sources) this.renditions.set(source, asStored(source));
  }

  /** Encodes those that are not at this size already. */
  async resize(sources: readonly Source[], edgeOf: (source: Source) => number): Promise<void> {
    await inTurns(sources, async (source) => {
      const edge = Math.min(edgeOf(source), longEdge(source));
      const held = this.renditions.get(source);
      if (!held || longEdge(held) !== edge)
        this.renditions.set(source, await encode(source, edge, this.finish));
    });
  }

  /** Shrinks the heaviest, and only as many as it takes, until all fit or none is longer than `smallestEdge`. */
  async trim(budget: number, smallestEdge: number): Promise<void> {
    for (let excess = this.bytes() - budget; excess > 0; excess = this.bytes() - budget) {
      const heaviestFirst = [...this.renditions]
        .filter(([, rendition]) => longEdge(rendition) > smallestEdge)
        .sort(([, a], [, b]) => b.jpeg.length - a.jpeg.length);
      const heaviest = heaviestFirst[0]?.[1].jpeg.length;
      if (heaviest === undefined) return;
      const edges = new Map<Source, number>();
      for (const [source, rendition] of heaviestFirst) {
        if (excess <= 0 || rendition.jpeg.length < heaviest / 2) break;
        edges.set(source, Math.max(smallestEdge, Math.floor(longEdge(rendition) * STEP.scale)));
        excess -= rendition.jpeg.length * STEP.saving;
      }
      await this.resize([...edges.keys()], (source) => edges.get(source) ?? smallestEdge);
    }
  }
}
