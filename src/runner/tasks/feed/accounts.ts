import type { IconName } from '@/components/Icon';

interface Account {
  name: string;
  /** Must not resemble a bookmark. */
  icon: IconName;
  /** Each fits two lines at a window width of 320 pt. */
  texts: readonly string[];
}

/** The invented authors of every post that is not salient. */
export const ACCOUNTS: readonly Account[] = [
  {
    name: 'Slow Kitchen',
    icon: 'restaurant',
    texts: [
      'Soup, again. No regrets.',
      'The recipe said one clove. We laughed.',
      'Made rice for two. Feeding eleven.',
      'The dough is resting. So am I.',
      'Avocado was ripe from 2:10 to 2:15',
      'Watched the pot. It boiled anyway.',
      'Leftovers now have leftovers',
    ],
  },
  {
    name: 'Town Library',
    icon: 'glasses',
    texts: [
      'The library opens at nine',
      'Found: the blue one you asked about',
      'Time travel talk moved to last week',
      'The mystery section has gone missing',
      'Book on punctuality returned late',
      'Poetry has moved. So were we.',
      'Atlas back after years abroad',
    ],
  },
  {
    name: 'Corner Shop',
    icon: 'basket',
    texts: [
      'Pears are back in season',
      'Back in five minutes, roughly speaking',
      'The cat is not for sale',
      'Umbrellas arrive after the rain',
      'We have the thing you forgot',
      'Eggs: still sold in one basket',
      'New bell on door. Same ding.',
    ],
  },
  {
    name: 'Field Notes',
    icon: 'footsteps',
    texts: [
      'The heron has not moved',
      'Rare bird turned out to be a leaf',
      'Moss continues',
      'Snail reached the gate by Thursday',
      'Took the shortcut. Home by dark.',
      'Counted the sheep. Lost an hour.',
      'Same hill, somehow steeper',
    ],
  },
  {
    name: 'Plot Nineteen',
    icon: 'leaf',
    texts: [
      'Please, somebody take a courgette',
      'The mint has crossed the border',
      'One tomato. Six months. Worth it.',
      'Slugs gave the lettuce five stars',
      'Promoted a weed to wildflower',
      'Scarecrow and crows now friends',
      'Forgot what I planted. It’s thriving.',
    ],
  },
  {
    name: 'Mild Weather',
    icon: 'partly-sunny',
    texts: [
      'Clouds, followed by other clouds',
      'A light jacket would not be wrong',
      'Fog expected. Details unclear.',
      'Breeze downgraded to draught',
      'Sunset to go ahead as planned',
      'Rain waiting for your laundry',
      'Tomorrow: much like today, but later',
    ],
  },
  {
    name: 'Office Dog',
    icon: 'paw',
    texts: [
      'Attended the meeting. Slept well.',
      'Circling back to my tail',
      'The squirrel has been escalated',
      'Happy to review your sandwich',
      'Out of office. In the hedge.',
      'Ball returned ahead of deadline',
      'Annual review: good boy',
    ],
  },
  {
    name: 'Lost Property',
    icon: 'key',
    texts: [
      'One glove, still waving',
      'Found: glasses, on your head',
      'Will the tuba’s owner please explain',
      'Forty umbrellas, all black',
      'Handed in: one train of thought',
      'Sock seeks similar',
      'We have misplaced the box',
    ],
  },
  {
    name: 'Sunday Cyclists',
    icon: 'bicycle',
    texts: [
      'Six miles, three cakes',
      'Headwind in both directions',
      'Overtaken by a polite jogger',
      'The scenic route was a wrong turn',
      'Squeak located. It was a knee.',
      'Personal best at sitting down',
      'Hill postponed by popular demand',
    ],
  },
  {
    name: 'Village Band',
    icon: 'musical-notes',
    texts: [
      'We all finished at the same time',
      'Triangle solo went well',
      'Tuning will continue until spring',
      'Drummer found. Was early.',
      'By request, we will play further away',
      'The rests are sounding lovely',
      'New song is the old song, faster',
    ],
  },
  {
    name: 'Night Sky Club',
    icon: 'moon',
    texts: [
      'The moon is going through a phase',
      'New planet was a crumb on the lens',
      'Saturn still has the rings',
      'Comet due in 74 years. Bring a chair.',
      'Excellent view of a cloud',
      'Universe slightly bigger today',
      'That one was a plane',
    ],
  },
  {
    name: 'Mending Shed',
    icon: 'construct',
    texts: [
      'Fixed it. Three screws to spare.',
      'It was not plugged in',
      'Clock now right more than twice a day',
      'The toaster has forgiven you',
      'Wobbly table now a shorter table',
      'Lamp sees the light',
      'We cannot find the end of the tape',
    ],
  },
  {
    name: 'Harbour Office',
    icon: 'boat',
    texts: [
      'Tide out. Back later.',
      'Gull acquitted, chips still missing',
      'Ferry on time, crew surprised',
      'Lighthouse keeps repeating itself',
      'The sea remains at sea level',
      'Knot class tied up until noon',
      'Seal has taken berth four',
    ],
  },
  {
    name: 'Window Table',
    icon: 'cafe',
    texts: [
      'Found this morning’s tea',
      'Biscuit lost at the second dunk',
      'Novel update: bought a notebook',
      'Sat by the window. That’s the post.',
      'Crossword done, some of it right',
      'Decaf fooled nobody',
      'Nothing happened. Would recommend.',
    ],
  },
];
