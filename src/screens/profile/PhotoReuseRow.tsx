import Images from 'lucide-react-native/icons/images';
import { SwitchRow } from '@/components/ChoiceRows';

interface PhotoReuseRowProps {
  isOn: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

export function PhotoReuseRow(props: PhotoReuseRowProps) {
  return (
    <SwitchRow
      {...props}
      icon={Images}
      label="Let curators use my photos"
      description="Confirmed ones, in the guide and the daily feature, with your name."
    />
  );
}
