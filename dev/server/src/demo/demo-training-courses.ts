import type { CourseInput } from '@plant-safety/domain/training/course-schema';

export type DemoCourse = Omit<CourseInput, 'assigneeIds'>;

export const HOT_WORK_COURSE: DemoCourse = {
  title: 'Hot work safety',
  passMark: 80,
  classHours: 2,
  validityMonths: 12,
  materialText: `Hot work is any job that makes a flame, a spark or a hot surface: welding, cutting, grinding, drilling. Methanol and toluene vapour need only one spark.
# Before you start
- Get an approved permit for this job, in this place. It lasts 8 hours at most.
- Drain and purge the equipment, then fit blinds. A closed valve can leak, so it is not isolation.
- Cover drains, clear away anything that burns, and put extinguishers within reach.
- Keep oxygen and acetylene cylinders upright, 5 m apart and 10 m from the flame.
# The gas test
- Test no more than 30 minutes before the work starts, and again after a longer break.
- The limit is 0.5 % by volume. For toluene, or a gas you can't name, it is 0.2 %.
- Vapour sinks. Sample trenches, pits and drains too.
# While you work
- The attendant watches for fire and does nothing else. If they leave, the work stops.
- Nobody vents flammable gas within 30 m or drains flammable liquid within 15 m.
- Anyone may stop the job. If you smell solvent, put the flame out first and ask afterwards.
# When you finish
Look for embers, also on the level below and behind insulation. Close the permit only when the site is cold and clear.`,
  questions: [
    {
      text: 'You must weld on a line that carried methanol. How is it isolated?',
      options: ['Close the nearest valve', 'Drain, purge and fit blinds', 'Stop the pump and hang a tag on it'],
      answer: 1,
    },
    {
      text: 'How old may a gas test be when hot work starts?',
      options: ['30 minutes', '2 hours', '4 hours', 'Any age, within the same shift'],
      answer: 0,
    },
    {
      text: 'The detector shows 0.3 % by volume beside a toluene pump. What do you do?',
      options: [
        'Start, because it is under 0.5 %',
        'Start, with a second extinguisher',
        'Find the source and test again',
      ],
      answer: 2,
    },
    {
      text: 'The attendant is called away for five minutes. What happens to the work?',
      options: ['It carries on at half speed', 'It stops until they are back', 'The welder keeps watch instead'],
      answer: 1,
    },
    {
      text: 'Who may stop a hot work job?',
      options: ['Only the supervisor', 'Only the people who signed the permit', 'Anyone who sees a danger'],
      answer: 2,
    },
  ],
};

export const METHANOL_COURSE: DemoCourse = {
  title: 'Methanol: leaks, fires and first aid',
  passMark: 75,
  classHours: 1.5,
  validityMonths: 6,
  materialText: `Methanol looks like water. It gives off enough vapour to ignite from about 11 °C, and it poisons through the mouth, lungs and skin.
# If you find a leak
- Move upwind, keep people away and call the control room.
- Stop hot work and vehicles nearby.
- Shut off the flow only from a safe place, such as the remote switch for XV-302.
- Don't trust your nose. Harmful levels may have no smell, so use a detector.
# If it burns
- The flame is almost invisible in daylight. Heat shimmer over a spill means fire.
- Use alcohol-resistant foam or dry powder. Methanol breaks ordinary foam down, and a water jet spreads the fire.
# First aid
- Skin or eyes: take off wet clothing and rinse for at least 15 minutes.
- Breathed in or swallowed: get to fresh air and call for medical help at once.
- Blurred sight and other signs of poisoning can take a day to appear. See a doctor even if you feel well.`,
  questions: [
    {
      text: 'Methanol sprays from a flange. What do you do first?',
      options: ['Tighten the bolts', 'Move upwind and call the control room', 'Hose it into the storm drain'],
      answer: 1,
    },
    {
      text: 'The air shimmers over a spill, but you see no flame. What do you assume?',
      options: ['It is burning', 'It is evaporating safely', 'It is only water'],
      answer: 0,
    },
    {
      text: 'What puts out a methanol pool fire?',
      options: ['A straight water jet', 'Ordinary protein foam', 'Alcohol-resistant foam'],
      answer: 2,
    },
    {
      text: 'A workmate was soaked, has rinsed for 15 minutes and feels fine. What next?',
      options: ['Back to work in dry clothes', 'See a doctor now', 'Go home and rest'],
      answer: 1,
    },
  ],
};

export const CONFINED_SPACE_COURSE: DemoCourse = {
  title: 'Confined space entry',
  passMark: 100,
  classHours: 4,
  validityMonths: 12,
  questions: [
    { text: 'Which oxygen reading allows entry?', options: ['18.0 %', '20.8 %', '24.0 %'], answer: 1 },
    {
      text: 'The person inside collapses. What does the attendant do?',
      options: ['Raises the alarm and stays outside', 'Takes a deep breath and goes in', 'Goes in with a filter mask'],
      answer: 0,
    },
    { text: 'What do you ventilate a vessel with?', options: ['Pure oxygen', 'Nitrogen', 'Fresh air'], answer: 2 },
    {
      text: 'How often is a gas reading recorded while people are inside?',
      options: ['Once a shift', 'At least every 2 hours', 'Only when the alarm sounds'],
      answer: 1,
    },
  ],
};

/** The content of the confined space course's PDF: bullet points by heading. */
export const CONFINED_SPACE_SECTIONS: Record<string, string[]> = {
  'Why it kills': [
    'Reactors, tanks, pits and sewers can hold air that will not keep you alive.',
    'Nitrogen has no smell. After a purge, a few breaths can make you collapse without warning.',
  ],
  'Before anyone enters': [
    'Blind or disconnect every line, and lock out the agitator.',
    'Ventilate with fresh air. Never use oxygen: it makes clothing burn fiercely.',
    'Test at the top, middle and bottom, no more than 30 minutes before entry.',
    'Oxygen must be 19.5 to 21 %, with flammable and toxic gas inside their limits.',
  ],
  'While people are inside': [
    'The attendant stays at the opening and logs everyone in and out.',
    'Keep the detector running, and record a reading at least every 2 hours.',
    'Leave at once if it alarms, the fan stops or you feel unwell.',
  ],
  'If someone collapses': [
    'Raise the alarm and stay outside. The air that stopped them will stop you.',
    'Use the lifeline. Only trained rescuers with breathing apparatus go in; a filter mask supplies no oxygen.',
  ],
};
