import { useLocalSearchParams } from 'expo-router';
import { EntryForm } from '../../src/features/archive/EntryForm';

export default function ContributeEntryRoute() {
  const { brand = '', designer = '' } = useLocalSearchParams<{ brand?: string; designer?: string }>();
  return <EntryForm initialMakers={{ brand, designer }} />;
}
