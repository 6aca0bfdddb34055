/** A phone's keyboard presses any control with Space; react-native-web does so only for buttons. */
export function pressCheckableControlsWithSpace(): void {
  document.addEventListener('keydown', event => {
    const { key, target } = event;
    if (key !== ' ' || !(target instanceof HTMLDivElement) || target.ariaChecked === null) return;
    event.preventDefault();
    target.click();
  });
}
