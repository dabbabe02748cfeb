import type { Colour, OccasionPreset } from '@hemlore/contract';
import { parseKeywords } from './keywords.ts';

export interface OccasionStyle {
  /** Phrases that identify the occasion in free text. */
  phrases: string;
  /** The ideal formality, on the scale of `GarmentTraits.formality`. */
  formality: number;
  /** Replaces the current season's warmth. */
  warmth?: number;
  /** Caps the current season's warmth. */
  maxWarmth?: number;
  /** True for a dressy occasion, which favours dresses and leaves the cold to the outer layer. */
  isDressy?: boolean;
  preferredKeywords?: string[];
  avoidedKeywords?: string[];
  preferredColours?: Colour[];
  avoidedDressColour?: Colour;
  /** One ending per suggested outfit, appended to a colour to form its name. */
  nameEndings: [string, string, string];
}

const EVENING_KEYWORDS = 'sequin,glitter,party,evening,cocktail,tulle';

/** Free text takes the first style with a matching phrase, so stricter dress codes come first. */
const STYLES_BY_OCCASION = {
  Funeral: {
    phrases: 'funeral,memorial,wake,burial',
    formality: 0.8,
    preferredColours: ['black', 'navy', 'grey'],
    avoidedKeywords: parseKeywords('sequin,glitter,party,shorts,mini,jeans'),
    nameEndings: ['with respect', 'and quiet', 'and composed'],
  },
  'Wedding guest': {
    phrases: 'wedding,ceremony,christening,baptism,graduation,engagement,races',
    formality: 0.88,
    isDressy: true,
    avoidedDressColour: 'white',
    preferredKeywords: parseKeywords('elegant,formal,cocktail,silk,satin,heels,floral,pleated'),
    avoidedKeywords: parseKeywords('denim,jeans,shorts,trainers,t-shirt'),
    nameEndings: ['for the ceremony', 'for the toast', 'for the first dance'],
  },
  'Job interview': {
    phrases: 'interview,presentation,pitch,court hearing,board meeting',
    formality: 0.8,
    preferredColours: ['navy', 'grey', 'black', 'white'],
    preferredKeywords: parseKeywords('blazer,tailored,work'),
    avoidedKeywords: parseKeywords(`${EVENING_KEYWORDS},shorts,mini,jeans`),
    nameEndings: ['and ready', 'for a first impression', 'with confidence'],
  },
  'Black tie': {
    phrases: 'black tie,white tie,gala,opera,ball,formal,prom,awards,red carpet',
    formality: 0.95,
    isDressy: true,
    preferredKeywords: parseKeywords('evening,formal,elegant,silk,satin,velvet'),
    avoidedKeywords: parseKeywords('denim,jeans,shorts,trainers,t-shirt'),
    nameEndings: ['for the big night', 'under the lights', 'at its finest'],
  },
  Workout: {
    phrases:
      'workout,work out,working out,gym,yoga,jog,jogging,marathon,run,running,race,tennis,pilates,sport,exercise,cycling',
    formality: 0.03,
    maxWarmth: 0.45,
    preferredKeywords: parseKeywords('sporty,sports,gym,running,training,leggings,joggers,trainers,drawstring'),
    avoidedKeywords: parseKeywords(
      'denim,jeans,dress,sundress,skirt,slides,sandals,slippers,boots,flats,loafers,sequin,leather,trousers,chinos',
    ),
    nameEndings: ['on the move', 'for the warm-up', 'at full pace'],
  },
  'Beach day': {
    phrases: 'beach,pool,seaside,swim,swimming,resort,sunbathing',
    formality: 0.15,
    warmth: 0.05,
    preferredKeywords: parseKeywords('beach,holiday,shorts,sundress,sandals,slides,linen,sun hat,sunglasses,tote'),
    avoidedKeywords: parseKeywords(`${EVENING_KEYWORDS},boots,jeans`),
    nameEndings: ['by the sea', 'in the sun', 'on the sand'],
  },
  'Country walk': {
    phrases: 'walk,walking,hike,hiking,camping,countryside,trail,outdoors,gardening',
    formality: 0.22,
    preferredKeywords: parseKeywords('outdoor,boots,fleece,rain,gilet,parka,cargo,flannel,jumper'),
    avoidedKeywords: parseKeywords(`${EVENING_KEYWORDS},heels,slides,slippers,flats,loafers,skirt,dress,silk,satin`),
    nameEndings: ['on the trail', 'in the open air', 'over the hills'],
  },
  'At home': {
    phrases: 'home,sofa,lounging,lazy',
    formality: 0.15,
    maxWarmth: 0.54,
    preferredKeywords: parseKeywords('cosy,hoodie,joggers,leggings,slippers,sweatshirt,jumper'),
    avoidedKeywords: parseKeywords(EVENING_KEYWORDS),
    nameEndings: ['at home', 'for a slow day', 'on the sofa'],
  },
  Party: {
    phrases: 'party,club,clubbing,birthday,dancing,cocktail,night out,celebration,new year',
    formality: 0.8,
    isDressy: true,
    preferredKeywords: parseKeywords(`${EVENING_KEYWORDS},satin,velvet,heels,leather jacket`),
    nameEndings: ['after dark', 'on the dance floor', 'until late'],
  },
  'Date night': {
    phrases: 'date,dinner,anniversary,restaurant,drinks,valentine',
    formality: 0.7,
    isDressy: true,
    preferredKeywords: parseKeywords('romantic,evening,elegant,satin,silk,leather jacket'),
    avoidedKeywords: parseKeywords('shorts'),
    nameEndings: ['by candlelight', 'for two', 'for the evening'],
  },
  'Gallery opening': {
    phrases: 'gallery,museum,exhibition,theatre,theater,ballet,launch,premiere,smart casual',
    formality: 0.64,
    preferredKeywords: parseKeywords('minimal,roll-neck,pleated,blazer,leather,bold'),
    avoidedKeywords: parseKeywords('shorts'),
    nameEndings: ['on view', 'for opening night', 'in the frame'],
  },
  Work: {
    phrases: 'work,office,meeting,business,conference,client,teaching,formal meeting,business formal,walk to work',
    formality: 0.7,
    preferredKeywords: parseKeywords('work,tailored,blazer,classic,loafers'),
    avoidedKeywords: parseKeywords(`${EVENING_KEYWORDS},shorts,distressed`),
    nameEndings: ['at work', 'from nine to five', 'for the meeting'],
  },
  Travel: {
    phrases: 'travel,travelling,flight,airport,train,trip,sightseeing,holiday,vacation',
    formality: 0.3,
    preferredKeywords: parseKeywords('trainers,cosy,jumper,backpack,crossbody'),
    avoidedKeywords: parseKeywords(`${EVENING_KEYWORDS},heels,slippers`),
    nameEndings: ['in transit', 'for the journey', 'on arrival'],
  },
  Weekend: {
    phrases:
      'weekend,brunch,market,picnic,pub,coffee,cinema,bowling,barbecue,festival,concert,gig,shopping,ball game,coffee date,brunch date,cinema date',
    formality: 0.33,
    preferredKeywords: parseKeywords('casual,denim,jeans'),
    avoidedKeywords: parseKeywords(`${EVENING_KEYWORDS},slippers`),
    nameEndings: ['off duty', 'on Saturday', 'for a slow Sunday'],
  },
  Everyday: {
    phrases: 'everyday,errands,casual,school,class,university,lunch,running errands,school run,book club,lunch date',
    formality: 0.42,
    avoidedKeywords: parseKeywords(`${EVENING_KEYWORDS},slippers`),
    nameEndings: ['for today', 'made easy', 'about town'],
  },
} satisfies Record<OccasionPreset, OccasionStyle> & Record<string, OccasionStyle>;

export const OCCASION_STYLES: OccasionStyle[] = Object.values(STYLES_BY_OCCASION);
export const DEFAULT_OCCASION_STYLE: OccasionStyle = STYLES_BY_OCCASION.Everyday;
