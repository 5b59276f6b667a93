import { useEffect, useState } from 'react';
import { useServices } from '@/hooks/useRuntime';
import { findCurrentPlace, type Place } from '@/services/photos/place';

/** Looks up the phone's position in the background once `isEnabled`. Null until that ends. */
export function useCurrentPlace(isEnabled: boolean): Place | null {
  const { location } = useServices();
  const [place, setPlace] = useState<Place | null>(null);
  useEffect(() => {
    if (isEnabled) {
      findCurrentPlace(location).then(setPlace);
    }
  }, [isEnabled, location]);
  return place;
}
