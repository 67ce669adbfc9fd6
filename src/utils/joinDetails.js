/** Joins the truthy entries of `details` with middle dots. */
export function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}
