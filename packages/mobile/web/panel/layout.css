/* The preview's three columns, which fold to two and then to one. The variables
   are the app's theme, set in Preview.tsx. */

.preview {
  --handset: 390px;
  box-sizing: border-box;
  flex: 1;
  display: grid;
  grid-template-columns: minmax(0, 380px) var(--handset) minmax(0, 380px);
  justify-content: center;
  align-content: safe center;
  align-items: start;
  gap: var(--space-md) var(--space-xxl);
  padding: var(--space-xl);
  overflow-y: auto;
  background: var(--backdrop);
  color: var(--ink);
  font:
    14px/20px Inter-Regular,
    sans-serif;
}

.column {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
}
.column :is(h1, h2, h3, p) {
  margin: 0;
}
.masthead {
  padding: var(--space-sm) 0;
}
.masthead h1 {
  font:
    28px/34px Inter-Bold,
    sans-serif;
  letter-spacing: -0.5px;
}

.handset {
  box-sizing: border-box;
  display: flex;
  height: clamp(560px, 100dvh - 2 * var(--space-xl), 800px);
  overflow: hidden;
  border: var(--space-sm) solid var(--bezel);
  border-radius: 36px;
  background: var(--page);
  box-shadow: 0 12px 32px #00000024;
}

@media (max-width: 1119px) {
  .preview {
    grid-template-columns: minmax(0, 400px) var(--handset);
    grid-template-rows: auto 1fr;
    column-gap: var(--space-xl);
  }
  .handset {
    position: sticky;
    top: 0;
    grid-area: 1 / 2 / span 2;
  }
}

@media (max-width: 779px) {
  .preview {
    grid-template-columns: minmax(0, var(--handset));
    grid-template-rows: none;
    align-content: start;
    grid-auto-rows: max-content;
    padding: var(--space-md);
  }
  /* The next step stays above the app, and the ride's controls go below it. */
  .lead {
    display: contents;
  }
  .masthead,
  .guide {
    order: -2;
  }
  .masthead {
    padding: 0;
  }
  .masthead h1 {
    font-size: 20px;
    line-height: 26px;
  }
  .handset {
    position: static;
    grid-area: auto;
    order: -1;
    height: 640px;
    border-width: var(--space-xs);
    border-radius: var(--space-xl);
  }
}
