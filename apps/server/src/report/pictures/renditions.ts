import type { Picture, ReportContent } from '@termite/domain';
import { Album } from './album';
import { fitPhotos, type Budget } from './fitPhotos';
import type { Rendition } from './rendition';
import type { Source, SourceOf } from './source';

/** Long edges that give each at least 300 dots an inch at its printed size. */
const EDGE = { logo: 640, signature: 800, background: 2000 };
const LINE_ART = { bytes: 1_200_000, smallestEdge: 400 };

async function fitLineArt({ diagram, letterhead }: ReportContent, sourceOf: SourceOf): Promise<Album> {
  const wanted: [Picture | null, number][] = [
    [letterhead.logo, EDGE.logo],
    [letterhead.signature, EDGE.signature],
    [diagram.background, EDGE.background],
  ];
  const edges = new Map(
    wanted.flatMap(([picture, edge]) => (picture ? [[sourceOf(picture), edge] as const] : [])),
  );
  const album = new Album('lineArt');
  await album.resize([...edges.keys()], (source) => edges.get(source) ?? EDGE.logo);
  await album.trim(LINE_ART.bytes, LINE_ART.smallestEdge);
  return album;
}

/** Every picture of a report. The logo, signature and diagram are served first, and the photos share the rest. */
export async function renditionsFor(
  content: ReportContent,
  sourceOf: SourceOf,
  { aim, most }: Budget,
): Promise<Map<Source, Rendition>> {
  const lineArt = await fitLineArt(content, sourceOf);
  const taken = lineArt.bytes();
  const photos = content.findings.flatMap((finding) => finding.photos.map(sourceOf));
  const album = await fitPhotos(photos, { aim: aim - taken, most: most - taken });
  return new Map([...lineArt.renditions, ...album.renditions]);
}
