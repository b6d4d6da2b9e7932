/* The elements of the kit's web twins. Class names from the screens win over this layer. */
@layer components {
  .text {
    white-space: pre-wrap;
    overflow-wrap: break-word;
  }

  .text-one-line,
  .text-lines {
    max-width: 100%;
    overflow: clip;
    text-overflow: ellipsis;
  }

  .text-one-line {
    white-space: nowrap;
  }

  .text-lines {
    display: -webkit-box;
    -webkit-box-orient: vertical;
  }

  .glyph {
    display: block;
    flex: none;
    width: 1em;
    height: 1em;
    font-family: Ionicons;
    line-height: 1;
    user-select: none;
  }

  .box {
    position: relative;
    display: flex;
    flex-direction: column;
    flex-shrink: 0;
    align-items: stretch;
    align-content: flex-start;
    min-width: 0;
    min-height: 0;
  }

  .box[data-pointer] {
    pointer-events: none;
  }

  [data-pointer='box-none'] > * {
    pointer-events: auto;
  }

  .scroll-down {
    flex: auto;
    overflow: hidden auto;
  }

  .scroll-across {
    overflow: auto hidden;
    scrollbar-width: none;
  }

  .scroll-across,
  .scroll-across > .box {
    flex-direction: row;
  }

  .pressable {
    text-align: start;
    touch-action: manipulation;
  }

  .pressable:enabled {
    cursor: pointer;
  }

  .list {
    display: flex;
    flex: 1;
    flex-direction: column;
    min-height: 0;
    overflow: hidden auto;
  }

  .list > * {
    flex-shrink: 0;
  }

  .scenes {
    position: relative;
    flex: 1;
    isolation: isolate;
  }

  .scene {
    position: absolute;
    inset: 0;
    display: flex;
    flex-direction: column;
    background: var(--color-page);
    contain: strict;
  }

  /* Out of sight and of the keyboard's reach, with its layout and scroll position kept. */
  .scene[aria-hidden='true'] {
    z-index: -1;
    content-visibility: hidden;

    @supports not (content-visibility: hidden) {
      visibility: hidden;
    }
  }
}
