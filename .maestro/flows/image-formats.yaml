# Needs a phone set to English and a reachable backend.
appId: app.squadsheet
name: Story and wide images
---
- runFlow: main-job.yaml
- tapOn: 'Galatasaray.*'
- tapOn: Share
- tapOn: Wide
- tapOn: Save to Photos
- assertVisible: Saved to Photos
- tapOn: Depth chart
- tapOn: Story
- tapOn: View full screen
- tapOn: Zoom in
- takeScreenshot: depth-chart-story
- tapOn: Close
- assertVisible: Save to Photos
