import { LegalScreen, type LegalSection } from './LegalScreen';

const SECTIONS: LegalSection[] = [
  {
    icon: 'heart-outline',
    heading: 'Be kind',
    body: 'Every body, budget and style belongs here. No harassment, hate or threats, and no pretending to be someone else.',
  },
  {
    icon: 'shirt-outline',
    heading: 'Keep it about clothes',
    body: 'No sexual, violent or illegal content. No adverts, spam or counterfeits for sale.',
  },
  {
    icon: 'camera-outline',
    heading: 'Share your own photos',
    body: 'Only publish photos that you took or have permission to use, and ask before showing anyone else.',
  },
  {
    icon: 'library-outline',
    heading: 'Keep the archive accurate',
    body: 'Give the brand, designer and year as best you know them. If you aren’t sure of a detail, leave it out.',
  },
  {
    icon: 'flag-outline',
    heading: 'Report and block',
    body: 'You can report any archive entry, public piece or profile, and its owner isn’t told who did. Blocking someone hides you from each other.',
  },
  {
    icon: 'shield-checkmark-outline',
    heading: 'What moderators do',
    body: 'Moderators review reports and hide whatever breaks these rules. If something of yours is hidden, you still see it, marked as hidden.',
  },
];

export function CommunityRulesScreen() {
  return (
    <LegalScreen
      title="Community Rules"
      introduction="Hemlore’s archive is built by its members. These rules apply to everything you share."
      sections={SECTIONS}
    />
  );
}
