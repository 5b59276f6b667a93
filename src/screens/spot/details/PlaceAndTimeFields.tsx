import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { getCountryName } from '@/utils/countries';
import { formatShortTakenAt } from '@/utils/takenAt';
import type { SpottingForm } from './spottingForm';
import { TakenAtSheet } from './TakenAtSheet';

interface PlaceAndTimeFieldsProps {
  form: SpottingForm;
  country: string | null;
  isTimeAssumed: boolean;
  isLocating: boolean;
  onChooseCountry(): void;
}

export function PlaceAndTimeFields(props: PlaceAndTimeFieldsProps) {
  const { form, country, isTimeAssumed, isLocating, onChooseCountry } = props;
  const { field } = useController({ control: form.control, name: 'takenAt' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const missingCountryText = isLocating ? 'Finding your location…' : 'Choose a country';
  const countryText = country ? getCountryName(country) : missingCountryText;
  const timeText = formatShortTakenAt(field.value);
  const timeHint = isTimeAssumed ? 'This photo has no date. Is this right?' : undefined;
  return (
    <>
      <ListGroup footnote="Other spotters see the country, never your exact position.">
        <ListRow
          icon={Clock}
          label={timeText}
          description={timeHint}
          aria-label={[`Time: ${timeText}`, timeHint].filter(Boolean).join('. ')}
          onPress={() => setIsSheetOpen(true)}
        />
        <ListRow
          icon={MapPin}
          label={countryText}
          aria-label={`Country: ${countryText}`}
          onPress={onChooseCountry}
        />
      </ListGroup>
      <TakenAtSheet
        isOpen={isSheetOpen}
        takenAt={field.value}
        onChange={field.onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
