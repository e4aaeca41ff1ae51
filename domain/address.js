export function listAddressLines({ line1, line2, city, state, postalCode }) {
  return [line1, line2, `${city}, ${state} ${postalCode}`].filter(Boolean);
}
