import { type Season, SEASONS } from '@hemlore/contract';

const SOUTHERN_TIME_ZONE_PATTERN =
  /^(Australia\/|Antarctica\/|Pacific\/(Auckland|Chatham)|Africa\/(Johannesburg|Maseru|Mbabane|Windhoek|Gaborone|Maputo|Harare)|America\/(Argentina|Buenos_Aires|Cordoba|Mendoza|Santiago|Punta_Arenas|Montevideo|Asuncion|Sao_Paulo|Lima|La_Paz))/i;
const FIRST_SPRING_MONTH = { northern: 3, southern: 9 };

/** Returns the meteorological season of `localDate` (`YYYY-MM-DD`) in the hemisphere of `timeZone`. */
export function getSeason(localDate: string, timeZone: string): Season {
  const firstSpringMonth = FIRST_SPRING_MONTH[SOUTHERN_TIME_ZONE_PATTERN.test(timeZone) ? 'southern' : 'northern'];
  const monthsSinceSpring = (Number(localDate.slice(5, 7)) - firstSpringMonth + 12) % 12;
  return SEASONS[Math.floor(monthsSinceSpring / 3)] ?? 'spring';
}
