/** Runs in the page. Reports small targets, text that leaves its box, and words broken mid-word. */
export function findLayoutDefects() {
  const MIN_TARGET_SIZE = 44;
  const TOLERANCE = 1.5;
  const CONTROL_SELECTOR = ["button", "link", "switch", "checkbox", "radio", "tab"]
    .map((role) => `[role=${role}]`)
    .join(",");
  const defects = [];

  function isShown(element) {
    return element.checkVisibility() && !element.closest("[aria-hidden=true]");
  }

  /** An ancestor bounds its text on each axis that no nearer ancestor scrolls. */
  function overflowsAncestor(element) {
    const box = element.getBoundingClientRect();
    let scrollsVertically = false;
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, overflowY, display } = getComputedStyle(ancestor);
      if (overflowX === "auto") return false;
      scrollsVertically ||= overflowY === "auto";
      // A chart's axis labels overhang its plot, and must only stay inside the card.
      if (display === "contents" || ancestor.closest("[role=img]")) continue;
      const bounds = ancestor.getBoundingClientRect();
      const horizontalExcess = Math.max(bounds.left - box.left, box.right - bounds.right);
      const verticalExcess = Math.max(bounds.top - box.top, box.bottom - bounds.bottom);
      // A swiped row and a toast slide out of their parents by design.
      if (!new DOMMatrix(getComputedStyle(ancestor).transform).isIdentity) return false;
      if (horizontalExcess > TOLERANCE || (!scrollsVertically && verticalExcess > TOLERANCE))
        return true;
    }
    return false;
  }

  function isTruncated(element) {
    // A bar that previews the last entry ends a long one with an ellipsis, and opens it in full.
    if (getComputedStyle(element).webkitLineClamp !== "none") return false;
    const { scrollWidth, clientWidth, scrollHeight, clientHeight } = element;
    const lineHeight = parseFloat(getComputedStyle(element).lineHeight);
    return scrollWidth > clientWidth + TOLERANCE || scrollHeight > clientHeight + lineHeight / 2;
  }

  function findBrokenWord(textNode) {
    return [...textNode.data.matchAll(/[A-Za-z]+|\d+/g)].find(({ 0: word, index }) => {
      const range = document.createRange();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      return new Set([...range.getClientRects()].map((line) => Math.round(line.top))).size > 1;
    })?.[0];
  }

  for (const control of document.querySelectorAll(`${CONTROL_SELECTOR},input,textarea`)) {
    const { width, height } = control.getBoundingClientRect();
    if (isShown(control) && Math.round(Math.min(width, height)) < MIN_TARGET_SIZE) {
      defects.push(`target of ${width}×${height}: ${control.ariaLabel ?? control.textContent}`);
    }
  }

  const walker = document.createTreeWalker(document.getElementById("root"), NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const element = walker.currentNode.parentElement.closest("div,h1");
    if (!isShown(element) || walker.currentNode.parentElement.matches("textarea")) continue;
    if (isTruncated(element) || overflowsAncestor(element))
      defects.push(`clipped: ${element.textContent}`);
    const brokenWord = findBrokenWord(walker.currentNode);
    if (brokenWord) defects.push(`broken word: ${brokenWord}`);
  }
  return [...new Set(defects)];
}
