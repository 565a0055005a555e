/**
 * Gesture handler acts before the browser sends the click of a touch, so that
 * click would press a control on the screen or menu that the touch just opened.
 */
export function suppressRetargetedClicks(): void {
  let pressedNode: Node | null = null;

  window.addEventListener(
    'pointerdown',
    event => (pressedNode = event.target as Node),
    { capture: true },
  );

  window.addEventListener(
    'click',
    event => {
      const control = (event.target as Element).closest('[tabindex]');
      if (
        event.pointerType === 'touch' &&
        control &&
        !control.contains(pressedNode)
      ) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
