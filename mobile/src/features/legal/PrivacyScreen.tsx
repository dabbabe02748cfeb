import { LegalScreen, type LegalSection } from './LegalScreen';

const SECTIONS: LegalSection[] = [
  {
    icon: 'server-outline',
    heading: 'What we keep',
    body: 'Your e-mail address, time zone, profile, closet, outfits, wishlist, follows, blocks and reports, and the occasions and moods you give the stylist. If you sign in with Apple or Google, we also keep the link to that account. Location and camera details are removed from every photo.',
  },
  {
    icon: 'lock-closed-outline',
    heading: 'What only you see',
    body: 'Private pieces and outfits are hidden from every other member, moderators included. So are your e-mail address, wishlist, sizes, prices, notes and wear history.',
  },
  {
    icon: 'people-outline',
    heading: 'What members see',
    body: 'Your profile, who you follow and who follows you, your public pieces and outfits, and your archive entries. An archive entry is a public copy, even if the piece in your closet is private.',
  },
  {
    icon: 'sparkles-outline',
    heading: 'AI features',
    body: 'Hemlore’s server analyses your photos for Autofill, the stylist and image match. Nothing goes to an outside AI service unless you agree first.',
  },
  {
    icon: 'bug-outline',
    heading: 'Crash reports',
    body: 'If the app goes wrong, Google’s Firebase Crashlytics receives the error, technical details of your phone and your account’s ID. It never receives your name, e-mail address or photos.',
  },
  {
    icon: 'exit-outline',
    heading: 'Leaving',
    body: 'You can export your closet or delete your account in Settings. Deleting removes your profile, pieces, outfits and their photos. Archive entries stay, credited to “former member”, unless you choose to delete them too.',
  },
];

export function PrivacyScreen() {
  return (
    <LegalScreen
      title="Privacy"
      introduction="Your closet is private until you choose to share it. Hemlore has no adverts and no advertising trackers."
      sections={SECTIONS}
    />
  );
}
