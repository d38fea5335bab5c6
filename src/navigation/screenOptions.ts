/** From iOS 26, a swipe anywhere goes back by default, which competes with a horizontal drag. */
export const EDGE_SWIPE_ONLY = {fullScreenGestureEnabled: false};
