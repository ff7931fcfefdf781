import type { FindingText } from '@termite/domain';

/** Its section is its category's unless it names another. */
export type StarterWording = Omit<FindingText, 'location' | 'section'> &
  Partial<Pick<FindingText, 'section'>>;

export const SUBTERRANEAN: StarterWording[] = [
  {
    title: 'Mud tubes on foundation',
    severity: 'major',
    details:
      'Earthen shelter tubes of subterranean termites run from the soil up the foundation toward the framing.',
    recommendation:
      'Remove the accessible tubes and treat the adjoining soil with a termiticide, as its label directs.',
  },
  {
    title: 'Live subterranean workers',
    severity: 'major',
    details: 'Live subterranean termite workers were found when the wood or tubing was opened.',
    recommendation:
      'Treat the soil and the points of entry for subterranean termites, then remove the accessible tubes.',
  },
  {
    title: 'Subterranean termite damage',
    severity: 'major',
    details: 'The wood is hollowed along the grain, and its galleries are lined with soil.',
    recommendation:
      'Replace or reinforce the damaged wood and treat for subterranean termites. Damage that reaches into hidden areas will be reported separately.',
  },
  {
    title: 'Tubes on pier or post',
    severity: 'major',
    details: 'Shelter tubes climb a pier and reach the wood that rests on it.',
    recommendation: 'Scrape off the tubes and treat the soil around the pier.',
  },
  {
    title: 'Tubes at slab crack or joint',
    severity: 'major',
    details: 'Shelter tubes come up through a crack or joint in the concrete slab.',
    recommendation: 'Drill the slab along the opening, treat the soil below and seal the holes.',
  },
  {
    title: 'Subterranean swarmers or wings',
    severity: 'major',
    details:
      'Winged subterranean termites or their shed wings were found, which points to a mature colony in or beside the structure.',
    recommendation: 'Find the point of exit and treat the soil in that area.',
  },
  {
    title: 'Tubes at plumbing opening',
    severity: 'major',
    details: 'Shelter tubes follow a pipe through the floor or slab.',
    recommendation: 'Remove the tubes and treat the soil around the pipe opening.',
  },
  {
    title: 'Old tubes, no live termites seen',
    severity: 'minor',
    details: 'Dry, broken shelter tubes are present. No live termites were seen in those that were opened.',
    recommendation:
      'Remove the old tubes so that new activity will show. Treat the area unless there is a record of earlier treatment.',
  },
];

export const DRYWOOD: StarterWording[] = [
  {
    title: 'Drywood termite pellets',
    severity: 'minor',
    details: 'Hard, six-sided fecal pellets of drywood termites have gathered below the wood.',
    recommendation:
      'Treat the infested wood locally, then remove or cover the pellets. Local treatment reaches only the wood that is treated.',
  },
  {
    title: 'Kick-out holes',
    severity: 'minor',
    details: 'The wood has small round holes through which drywood termites push out their pellets.',
    recommendation: 'Drill and treat the galleries, then seal the holes.',
  },
  {
    title: 'Drywood termite damage',
    severity: 'major',
    details: 'The wood is hollowed by clean, smooth galleries that cross the grain and hold pellets.',
    recommendation: 'Replace or reinforce the weakened wood and treat the wood that adjoins it.',
  },
  {
    title: 'Drywood activity into hidden areas',
    severity: 'major',
    details: 'Signs of drywood termites continue into framing that cannot be reached for local treatment.',
    recommendation:
      'Treat the whole structure for drywood termites, then remove or cover the accessible pellets.',
  },
  {
    title: 'Drywood swarmers or wings',
    severity: 'minor',
    details: 'Winged drywood termites or their shed wings were found.',
    recommendation: 'Trace the source, treat the infested wood and clear away the wings.',
  },
  {
    title: 'Live drywood termites',
    severity: 'major',
    details: 'Live drywood termites were found when the wood was probed.',
    recommendation: 'Treat the infested wood and repair the probed surface.',
  },
  {
    title: 'Surface damage by drywood termites',
    severity: 'minor',
    details: 'Shallow galleries and blistering mark the surface. The wood beneath probed sound.',
    recommendation: 'Treat the wood, then fill and prime the damaged surface.',
  },
];

export const FUNGUS: StarterWording[] = [
  {
    title: 'Decayed subfloor',
    severity: 'major',
    details: 'The subfloor is soft and discolored from wood-decay fungus.',
    recommendation:
      'Stop the source of moisture and replace the decayed subfloor. Damage that reaches into hidden areas will be reported separately.',
  },
  {
    title: 'Decayed eaves or fascia',
    severity: 'major',
    details: 'Wood at the roof edge has decayed and gives way under the probe.',
    recommendation:
      'Cut back to sound wood, fit new material and prime it. Have the roof edge and gutter checked for leaks.',
  },
  {
    title: 'Decayed door jamb or trim',
    severity: 'minor',
    details: 'The lower part of the jamb or trim is soft from decay.',
    recommendation: 'Replace the decayed pieces, then seal and prime the new wood.',
  },
  {
    title: 'Decayed sill or joist',
    severity: 'major',
    details: 'Floor framing has lost strength to wood-decay fungus.',
    recommendation:
      'Support the floor, replace or reinforce the decayed framing and stop the source of moisture.',
  },
  {
    title: 'Decayed siding',
    severity: 'minor',
    details: 'The siding is swollen and soft from decay.',
    recommendation: 'Replace the decayed siding, and check the framing behind it while it is open.',
  },
  {
    title: 'Decayed deck or stairs',
    severity: 'major',
    details: 'Deck or stair members have decayed and may not carry their load.',
    recommendation: 'Replace the decayed members with lumber rated for outdoor use.',
  },
  {
    title: 'Decayed window sill or frame',
    severity: 'minor',
    details: 'The window sill or frame is soft where water collects.',
    recommendation: 'Repair or replace the decayed wood and seal the joints.',
  },
  {
    title: 'Surface fungus on framing',
    severity: 'minor',
    details: 'Fungus is growing on the surface of the framing. The wood beneath probed sound.',
    recommendation: 'Scrape and treat the surface, and correct the dampness that feeds the growth.',
  },
];

export const OTHER_PESTS: StarterWording[] = [
  {
    title: 'Wood-boring beetles',
    severity: 'major',
    details: 'The wood has small exit holes with fresh, powdery frass from wood-boring beetles.',
    recommendation: 'Treat the infested wood, and replace any that has lost strength.',
  },
  {
    title: 'Carpenter ants',
    severity: 'minor',
    details: 'Carpenter ants, or the coarse shavings from their galleries, were found.',
    recommendation: 'Find and treat the nest, and correct any dampness in the wood nearby.',
  },
  {
    title: 'Carpenter bees',
    severity: 'minor',
    details: 'Carpenter bees have bored round holes about half an inch wide into exposed wood.',
    recommendation: 'Treat the tunnels, plug the holes and paint the bare wood.',
  },
  {
    title: 'Dampwood termites',
    severity: 'major',
    details: 'Dampwood termites, or their large galleries, were found in wet wood.',
    recommendation: 'Stop the source of moisture and replace the infested wood.',
  },
  {
    title: 'Beetle damage to framing',
    severity: 'major',
    details: 'Beetle tunnels have reduced part of the framing to powder.',
    recommendation: 'Replace or reinforce the damaged framing and treat the wood around it.',
  },
  {
    title: 'Old beetle holes, no fresh frass',
    severity: 'info',
    section: 'none',
    details: 'The wood has weathered beetle exit holes. No fresh frass or other sign of activity was seen.',
    recommendation: 'No treatment is advised now. Have the wood inspected again if fresh powder appears.',
  },
];
