/** @param {{ride: object, overview: object}} props */
export function CropOffer() {
  return null;
}
