<resources>
  <bool name="isGroundLight">false</bool>
</resources>
