.picker ul,
.uploader ul {
  margin: 0;
  padding: 0;
  list-style: none;
}

.picker li {
  display: flex;
  align-items: center;
  gap: 10px;
}

.picker .thumbnail {
  width: 34px;
  height: 34px;
  border-radius: 8px;
}

.option-label {
  flex: 1;
  min-width: 0;
  overflow: hidden;
  font-weight: 500;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.picker-products .option-label small,
.picker-categories .picker-options small {
  overflow: hidden;
  text-overflow: ellipsis;
  display: block;
  line-height: 1.2;
}

.picker .picker-options {
  position: absolute;
  top: calc(100% + 4px);
  right: 0;
  z-index: 10;
  width: 100%;
  min-width: 260px;
  max-height: 300px;
  padding: 6px;
  overflow-y: auto;
  border: 1px solid var(--border);
  border-radius: var(--radius-control);
  background: var(--surface);
  box-shadow: var(--shadow);
}

.picker-options li {
  padding: 7px 10px;
  border-radius: 8px;
  cursor: pointer;
}

.picker-options [data-id]:hover,
.picker-options [aria-selected='true'] {
  background: var(--surface-raised);
}

.picker-options [aria-disabled] {
  color: var(--text-muted);
  cursor: default;
}

.picker-selection {
  display: flex;
  flex-direction: column;
  gap: 6px;
  max-height: 400px;
  overflow-y: auto;
}

.picker-selection li {
  flex: none;
  max-width: 100%;
  min-height: 40px;
  padding: 2px 3px 2px 12px;
  border-radius: var(--radius-control);
  background: var(--surface-raised);
}

.picker-selection .icon-button {
  font-size: 0.6875rem;
}

.picker[data-multiple] .picker-selection:has(li) {
  margin-top: 8px;
}

.picker:not([data-multiple]):has([data-item]) .search-field {
  display: none;
}

.picker:not([data-multiple]) .picker-selection li {
  border: 1px solid var(--border-strong);
}

.picker-products .picker-selection li:has(.thumbnail) {
  padding: 6px 3px 6px 6px;
}

.picker-tags[data-multiple] .picker-selection {
  flex-flow: row wrap;
}

.picker-tags[data-multiple] .picker-selection li {
  gap: 6px;
  min-height: 0;
  padding: 0 0 0 12px;
}

.uploader {
  --tile-size: 114px;
}

.uploader-items {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
}

.uploader ul {
  display: contents;
}

.media-item,
.drop-zone {
  position: relative;
  width: var(--tile-size);
  height: var(--tile-size);
  border-radius: var(--radius-control);
}

.media-item img {
  width: 100%;
  height: 100%;
  border: 1px solid var(--border);
  border-radius: inherit;
  object-fit: contain;
}

[data-multiple] .media-item img {
  object-fit: cover;
  cursor: grab;
}

.media-actions {
  position: absolute;
  right: 6px;
  bottom: 6px;
  display: flex;
  max-width: calc(100% - 12px);
  border-radius: 10px;
  background: var(--surface);
  box-shadow: 0 1px 4px rgb(15 23 42 / 25%);
}

.media-actions .icon-button {
  flex-shrink: 1;
}

.uploader:not([data-multiple]) [data-move-item],
.media-item:first-child [data-move-item='previous'],
.media-item:last-child [data-move-item='next'] {
  display: none;
}

.drop-zone {
  display: flex;
  flex: 1 0 var(--tile-size);
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding: 8px;
  border: 1px dashed var(--border-control);
  color: var(--accent);
  font-weight: 600;
  text-align: center;
  cursor: pointer;
}

.drop-zone:hover,
.drop-zone:focus-within {
  border: 1px solid var(--accent);
  background: var(--accent-soft);
}

.uploader[aria-busy] .drop-zone {
  pointer-events: none;
}

.uploader[aria-busy] .drop-zone .icon,
.uploader:not([aria-busy]) .spinner-border {
  display: none;
}

.uploader-audio :is(.media-item, .drop-zone) {
  display: flex;
  flex-direction: row;
  align-items: center;
  gap: 8px;
  width: auto;
  max-width: 100%;
  height: 54px;
}

.uploader-audio audio {
  min-width: 0;
}

.uploader-audio .media-actions {
  position: static;
  box-shadow: none;
}

@media (hover: hover) {
  .uploader-image .media-item:not(:hover, :focus-within) .media-actions {
    opacity: 0;
  }
}

@media (max-width: 639px) {
  .picker .picker-options {
    min-width: 0;
  }

  .uploader {
    --tile-size: 98px;
  }
}
