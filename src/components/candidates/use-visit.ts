import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useApp } from '@/components/app-context';
import { parseAppLink } from '@/domain/app-link';

/** From these, the user has left Candidates. Slicing a screenshot is still part of the visit. */
const ELSEWHERE = ['Tabs', 'Settings'];

/** Ends a visit to Candidates, which clears the badge, when the user leaves the tab or the app. */
export function useVisit(): void {
  const { device, settings } = useApp();
  const navigation = useNavigation();

  useEffect(() => {
    const stack = navigation.getParent();
    /** `seenUntil` is set while another screen covers the grid, so what arrives then stays new. */
    let visit: { seenUntil?: number } | null = navigation.isFocused() ? {} : null;

    function end(): void {
      if (!visit) return;
      settings.update({ lastCandidatesVisit: visit.seenUntil ?? device.now() });
      visit = navigation.isFocused() ? {} : null;
    }
    function endIfElsewhere(): void {
      const inFront = stack?.getState().routes.at(-1)?.name ?? '';
      if (!navigation.isFocused() && ELSEWHERE.includes(inFront)) end();
    }
    function onCovered(): void {
      visit &&= { seenUntil: device.now() };
      endIfElsewhere();
    }
    /** The widget's link only passes through this tab. */
    function onLink(url: string | null): void {
      if (url !== null && parseAppLink(url)) visit = null;
    }

    void device.links.initial().then(onLink);
    const stops = [
      navigation.addListener('focus', () => (visit = {})),
      navigation.addListener('blur', onCovered),
      stack?.addListener('state', endIfElsewhere),
      device.lifecycle.onChange(presence => presence === 'background' && end()),
      device.links.onOpen(onLink),
    ];
    return () => stops.forEach(stop => stop?.());
  }, [device, navigation, settings]);
}
