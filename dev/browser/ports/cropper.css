/* A still frame with amber corners, in place of the library's marching ants. */
.ReactCrop {
  --rc-drag-handle-size: 18px;
  --rc-drag-handle-bg-colour: #f2b04b;
  --rc-border-color: #16171a;
  --rc-focus-color: #eceef1;

  .ReactCrop__drag-handle {
    border-radius: 50%;
  }
  &:not(.ReactCrop--no-animate) div.ReactCrop__crop-selection {
    animation: none;
    background: none;
    outline: 1px solid #f2b04b;
  }
}
