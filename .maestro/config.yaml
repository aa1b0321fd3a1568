flows:
  - 'flows/*.yaml'
