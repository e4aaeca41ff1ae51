import { useRef } from 'react';

/** Scrolls the ScrollView given `scrollRef` to its descendant given `targetRef`. */
export function useScrollTarget() {
  const scrollRef = useRef(null);
  const targetRef = useRef(null);

  function scrollToTarget() {
    const scrollView = scrollRef.current;
    targetRef.current.measureLayout(scrollView.getInnerViewRef(), (_x, y) => {
      scrollView.scrollTo({ y, animated: true });
    });
  }

  return { scrollRef, targetRef, scrollToTarget };
}
