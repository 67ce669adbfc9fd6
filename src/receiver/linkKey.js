/** The key of the `LinkRecord`. The first web bundle imports it without the receiver. */
export const LINK_KEY = 'receiver/link';
