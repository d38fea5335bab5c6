.picker ul {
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

@media (max-width: 639px) {
  .picker .picker-options {
    min-width: 0;
  }
}
