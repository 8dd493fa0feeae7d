<resources>
  <bool name="isGroundLight">true</bool>
</resources>
