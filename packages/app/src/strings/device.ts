export const device = {
  crop: { title: 'Crop', choose: 'Use clipping' },
  datePickerTitle: 'Horizon',
};
