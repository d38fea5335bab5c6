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
  list-style: none;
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
  .uploader {
    --tile-size: 98px;
  }
}
