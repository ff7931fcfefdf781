import type { StarterWording } from './pestWordings';

export const CONDITIONS: StarterWording[] = [
  {
    title: 'Earth-to-wood contact',
    severity: 'minor',
    details:
      'Wood of the structure touches the soil, which gives termites a hidden way in and invites decay.',
    recommendation: 'Separate the wood from the soil by lowering the soil or setting the wood on concrete.',
  },
  {
    title: 'Wood debris on soil',
    severity: 'minor',
    details: 'Scrap wood and other cellulose debris lie on the soil, where they can feed termites.',
    recommendation: 'Remove all debris that is large enough to rake, and take it off the property.',
  },
  {
    title: 'Faulty grade',
    severity: 'minor',
    details: 'The soil outside is level with or above the top of the foundation.',
    recommendation: 'Lower the soil below the top of the foundation and slope it away from the building.',
  },
  {
    title: 'Plumbing leak',
    severity: 'minor',
    details: 'A pipe or fitting leaks and keeps the wood or soil nearby wet.',
    recommendation: 'Have a licensed plumber repair the leak.',
  },
  {
    title: 'Poor subarea ventilation',
    severity: 'minor',
    details: 'The subarea has too few open vents to stay dry.',
    recommendation: 'Clear the blocked vents, and add more where air does not cross the subarea.',
  },
  {
    title: 'Standing water or wet soil',
    severity: 'minor',
    details: 'Water stands, or the soil is saturated, under or against the building.',
    recommendation: 'Have a drainage contractor find and correct the source.',
  },
  {
    title: 'Failed caulk or grout',
    severity: 'minor',
    details: 'Joints around the tub, shower or sink are open and can let water reach the wood behind.',
    recommendation: 'Clean out and reseal the joints, and keep them sealed.',
  },
  {
    title: 'Loose toilet',
    severity: 'minor',
    details: 'The toilet moves on its base, so its seal may leak into the floor.',
    recommendation: 'Reset the toilet on a new seal, and check the floor while it is lifted.',
  },
  {
    title: 'Roof or gutter leak',
    severity: 'minor',
    details: 'Water stains show that the roof or gutter leaks onto the wood below.',
    recommendation: 'Have a licensed roofer find and repair the leak.',
  },
  {
    title: 'Plants or firewood against wall',
    severity: 'minor',
    details: 'Plants or stacked wood hold moisture against the wall and hide it from view.',
    recommendation: 'Trim or move them to leave a clear gap along the wall.',
  },
  {
    title: 'Form boards left in place',
    severity: 'minor',
    details: 'Wooden forms or stakes remain in the soil beside the concrete.',
    recommendation: 'Remove the forms and stakes.',
  },
];

export const FURTHER_INSPECTION: StarterWording[] = [
  {
    title: 'No access to subarea',
    severity: 'info',
    details: 'The subarea has no usable opening or too little clearance, and was not inspected.',
    recommendation: 'Provide access. The area can then be inspected and a supplemental report issued.',
  },
  {
    title: 'No access to attic',
    severity: 'info',
    details: 'The attic has no usable opening, and was not inspected.',
    recommendation: 'Provide an opening. The attic can then be inspected and a supplemental report issued.',
  },
  {
    title: 'Area hidden by storage',
    severity: 'info',
    details: 'Stored items hide the walls or floor here, so they were not inspected.',
    recommendation: 'Clear the area. It can then be inspected and a supplemental report issued.',
  },
  {
    title: 'Framing hidden by insulation',
    severity: 'info',
    details: 'Insulation covers the framing here, so it was not inspected.',
    recommendation: 'Pull back the insulation so that the framing can be inspected.',
  },
  {
    title: 'Stains suggest hidden damage',
    severity: 'minor',
    details: 'Staining or swelling of the finish suggests moisture in the framing behind it.',
    recommendation: 'With the owner’s consent, open the finish and inspect the framing.',
  },
  {
    title: 'Damage may continue out of sight',
    severity: 'minor',
    details: 'The visible damage runs into an enclosed area, so its full extent is not known.',
    recommendation:
      'Open the area during repairs. Any further damage will be described in a supplemental report.',
  },
  {
    title: 'Locked room',
    severity: 'info',
    details: 'This room was locked on the day, and was not inspected.',
    recommendation: 'Arrange entry so that the room can be inspected.',
  },
];
