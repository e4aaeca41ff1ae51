/** The text and background colours that badges and banners share. */
export const TONES = {
  neutral: { color: 'secondary', background: 'field', icon: 'information-outline' },
  success: { color: 'gain', background: 'gainTint', icon: 'check-circle-outline' },
  warning: { color: 'accent', background: 'accentTint', icon: 'alert-outline' },
  error: { color: 'loss', background: 'lossTint', icon: 'alert-circle-outline' },
};

/** The text colour for a signed figure. */
export function getChangeColor(change) {
  if (Number(change) === 0) return 'secondary';
  return Number(change) > 0 ? 'gain' : 'loss';
}
